import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readArticles } from './content/readArticles';
import { GENERATED_DIRECTORY, renderModules } from './content/renderModules';

const articles = readArticles();
mkdirSync(GENERATED_DIRECTORY, { recursive: true });
for (const [fileName, source] of Object.entries(renderModules(articles))) {
  writeFileSync(join(GENERATED_DIRECTORY, fileName), source);
}
console.log(`Generated the index and texts of ${articles.length} articles.`);
