const SMALLEST = 44;
// Two lines hold less than twice one, since words do not break evenly.
const TWO_LINES = 1.7;

const widthOfLetter = (letter: string) => {
  if (/[MWmw@]|[^ -ÿ]/.test(letter)) {
    return 1.08;
  }
  return letter === letter.toLowerCase() ? 0.6 : 0.8;
};

const widthOf = (text: string) =>
  [...text].reduce((sum, letter) => sum + widthOfLetter(letter), 0);

/** The largest type that should keep a name to two lines without breaking a word. Widths are in ems. */
export const nameSize = (name: string, room: number, largest: number) =>
  Math.max(
    SMALLEST,
    Math.min(
      largest,
      (room * TWO_LINES) / widthOf(name),
      ...name.split(' ').map(word => room / widthOf(word)),
    ),
  );
