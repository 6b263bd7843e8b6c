// Punctuation at the end belongs to the sentence.
const LINK = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/i;

/** Plain text and web links by turns, starting with text. */
export const splitAtLinks = (body: string) =>
  body.split(LINK).map((text, index) => ({text, isLink: index % 2 === 1}));

export const linksIn = (body: string) => [
  ...new Set(
    splitAtLinks(body).flatMap(({text, isLink}) => (isLink ? text : [])),
  ),
];
