const CREAM = '#FBF8F2';

/** Half an avocado, centred on the origin, 760 units tall. */
const OUTLINE =
  'M0-380C92-380 138-306 160-222C182-138 282-52 282 104C282 266 158 380 0 380' +
  'C-158 380-282 266-282 104C-282-52-182-138-160-222C-138-306-92-380 0-380Z';
const FLESH =
  'M0-336C66-336 99-280 118-208C143-112 238-36 238 104C238 241 134 336 0 336' +
  'C-134 336-238 241-238 104C-238-36-143-112-118-208C-99-280-66-336 0-336Z';
const HEART =
  'M0-262C38-262 58-226 72-176C96-88 188-20 188 106C188 212 106 286 0 286' +
  'C-106 286-188 212-188 106C-188-20-96-88-72-176C-58-226-38-262 0-262Z';
const STONE = 'M-122 106a122 122 0 1 0 244 0a122 122 0 1 0-244 0Z';

const IN_COLOUR = `
  <path d="${OUTLINE}" fill="#2F6B3F"/>
  <path d="${FLESH}" fill="#A9CF7B"/>
  <path d="${HEART}" fill="#E6EDB2"/>
  <path d="${STONE}" fill="#8F4A2B"/>
  <path d="M-76 98a76 76 0 0 1 56-66" fill="none" stroke="#C58455" stroke-width="22" stroke-linecap="round"/>`;

/** Android tints this one, and reads only its opacity. */
const SILHOUETTE = `<path d="${OUTLINE}${FLESH}${STONE}" fill="#FFFFFF" fill-rule="evenodd"/>`;

export interface Drawing {
  /** 1 makes the avocado three quarters as tall as the picture. */
  scale: number;
  style: 'on-cream' | 'cut-out' | 'silhouette';
}

export function avocadoSvg({ scale, style }: Drawing): string {
  const ground =
    style === 'on-cream'
      ? `<rect x="-512" y="-512" width="1024" height="1024" fill="${CREAM}"/>`
      : '';
  const avocado = style === 'silhouette' ? SILHOUETTE : IN_COLOUR;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${ground}
<g transform="scale(${scale}) rotate(18) translate(0 -12)">${avocado}
</g></svg>
`;
}
