export type DetailPageProps = {
  /** Absent when the plan list is beside the page. */
  onBack?: () => void;
  onClose: () => void;
  onSelect: (id: string) => void;
};
