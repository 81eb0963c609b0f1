import { SHORT_DISCLAIMER } from '../text/disclaimer';
import { recipeSheet, type RecipeSheet, type SharedRecipe } from './recipe-sheet';

const STYLE = `
@page { margin: 16mm; }
body { margin: 0; color: #000; background: #fff; font: 11pt/1.4 Georgia, serif; overflow-wrap: break-word; }
h1 { margin: 0 0 4pt; font-size: 22pt; line-height: 1.15; }
h2 { margin: 14pt 0 6pt; padding-bottom: 2pt; border-bottom: 0.75pt solid; font-size: 12pt; }
h3 { margin: 8pt 0 2pt; font-size: 11pt; font-style: italic; font-weight: normal; }
h2, h3 { break-after: avoid; }
p { margin: 3pt 0; }
main { display: grid; grid-template-columns: 2fr 3fr; gap: 0 22pt; }
ul { margin: 0 0 8pt; padding: 0; list-style: none; }
ol { margin: 0; padding-left: 18pt; }
li { margin-bottom: 3pt; break-inside: avoid; }
ol li { margin-bottom: 6pt; }
dl { margin: 4pt 0; columns: 3; column-gap: 22pt; font-size: 10pt; break-inside: avoid; }
dl div { display: flex; justify-content: space-between; gap: 6pt; break-inside: avoid; }
dd { margin: 0; white-space: nowrap; }
.note { white-space: pre-wrap; }
footer { margin-top: 14pt; font-size: 9pt; }`;

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** An element that holds text, or nothing if there is none. */
function element(tag: string, text?: string | null): string {
  return text ? `<${tag}>${escaped(text)}</${tag}>` : '';
}

function groupHtml({ heading, ingredients }: RecipeSheet['groups'][number]): string {
  const items = ingredients.map(
    ({ amount, text }) => `<li>${element('b', amount)}${escaped(text.slice(amount.length))}</li>`,
  );
  return `${element('h3', heading)}<ul>${items.join('')}</ul>`;
}

/** One recipe as a whole page that needs no network and runs no script. */
export function recipeHtml(item: SharedRecipe): string {
  const sheet = recipeSheet(item);
  const nutrition = sheet.nutrition.map(
    ({ label, value }) => `<div>${element('dt', label)}${element('dd', value)}</div>`,
  );
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8">${element('title', sheet.title)}<style>${STYLE}</style></head>
<body>
<header>${element('h1', sheet.title)}${element('p', sheet.summary)}${element('p', sheet.facts)}${element('p', sheet.panLine)}</header>
<main>
<section><h2>Ingredients</h2>${sheet.groups.map(groupHtml).join('')}</section>
<section><h2>Steps</h2><ol>${sheet.steps.map((step) => element('li', step)).join('')}</ol></section>
</main>
<h2>Nutrition per serving</h2>${element('p', sheet.servingLine)}<dl>${nutrition.join('')}</dl>${element('p', sheet.allergenLine)}
${sheet.note ? `<h2>My note</h2><p class="note">${escaped(sheet.note)}</p>` : ''}
${element('footer', SHORT_DISCLAIMER)}
</body>
</html>`;
}
