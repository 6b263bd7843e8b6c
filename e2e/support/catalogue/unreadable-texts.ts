type Span = [from: number, to: number];
type Line = {name: string; spans: Span[]; layer?: Element};

/** Runs inside the page. An ellipsis is no fault, and nor is text that scrolling brings into view. */
export const unreadableTexts = (elements: HTMLElement[]) => {
  const spansOf = ({left, right, top, bottom}: DOMRect, inset = 0): Span[] => [
    [left + inset, right - inset],
    [top + inset, bottom - inset],
  ];

  const boxesAround = (element: Element | null) => {
    if (!element) {
      return [];
    }
    const style = getComputedStyle(element);
    const box = {
      element,
      overflows:
        style.contain === 'strict'
          ? ['clip', 'clip']
          : [style.overflowX, style.overflowY],
      // A box one pixel wide holds text for screen readers alone.
      cutsOnPurpose:
        style.width === '1px' ||
        style.textOverflow === 'ellipsis' ||
        style.webkitLineClamp !== 'none',
      isLayer: /auto|scroll|absolute|fixed|sticky/.test(
        style.overflow + style.position,
      ),
    };
    return style.position === 'fixed'
      ? [box]
      : [box, ...boxesAround(element.parentElement)];
  };

  const boxThatCuts = (spans: Span[], boxes) => {
    const scrolls = [false, false];
    return boxes.find(({element, overflows}) =>
      spans.some(([from, to], axis) => {
        scrolls[axis] ||= /auto|scroll/.test(overflows[axis]);
        if (scrolls[axis] || overflows[axis] === 'visible') {
          return false;
        }
        const [start, end] = spansOf(element.getBoundingClientRect())[axis];
        return from < start || to > end;
      }),
    );
  };

  // Sheets, toasts and floating buttons are layers of their own, and may cover what they like.
  const collide = (one: Line, other: Line) =>
    one.layer === other.layer &&
    one.spans.every(
      ([from, to], axis) =>
        from < other.spans[axis][1] && to > other.spans[axis][0],
    );

  const faults = new Set<string>();
  const lines: Line[] = [];
  const range = document.createRange();
  const texts = elements
    .flatMap(element => [...element.childNodes])
    .filter(node => node instanceof Text && node.data.trim());

  for (const text of texts) {
    const name = `"${text.textContent!.trim().slice(0, 50)}"`;
    const boxes = boxesAround(text.parentElement);
    const layer = boxes.find(box => box.isLayer)?.element;
    range.selectNodeContents(text);

    for (const rect of range.getClientRects()) {
      // A line's box is roomier than its letters.
      const line = {name, layer, spans: spansOf(rect, rect.height / 4)};
      const cutter = boxThatCuts(line.spans, boxes);
      if (!cutter) {
        const under = lines.find(other => collide(line, other));
        if (under && under.name !== name) {
          faults.add(`overlap: ${under.name} and ${name}`);
        }
        lines.push(line);
      } else if (!cutter.cutsOnPurpose) {
        faults.add(`cut off: ${name}`);
      }
    }
  }
  return [...faults];
};
