// Prints a font's PostScript name and code points as JSON.
// Usage: node scripts/describeFont.mjs <font path>
import { openSync } from 'fontkit';

const { postscriptName, characterSet } = openSync(process.argv[2]);
console.log(JSON.stringify({ postscriptName, codePoints: characterSet }));
