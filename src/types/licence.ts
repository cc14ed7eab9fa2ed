/** One licence text and the shipped components that it covers. */
export type Licence = {
  /** SPDX identifier. */
  id: string;
  /** `names` lists the components that share `copyright`, comma-separated. */
  notices: { names: string; copyright: string }[];
  paragraphs: string[];
};
