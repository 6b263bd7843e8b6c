import type {ComponentProps} from 'react';
import Text from '~/component/Text';
import {splitAtLinks} from '~/utils/links';

type Props = ComponentProps<typeof Text> & {
  children: string;
  /** Without it, links are only underlined. */
  onLinkPress?: (url: string) => unknown;
};

const LinkedText = ({children, onLinkPress, ...look}: Props) => (
  <Text {...look}>
    {splitAtLinks(children).map(({text, isLink}, index) =>
      isLink ? (
        <Text
          key={index}
          role={onLinkPress && 'link'}
          variant={look.variant}
          tone={onLinkPress ? 'accent' : look.tone}
          onPress={onLinkPress && (() => onLinkPress(text))}
          className="underline">
          {text}
        </Text>
      ) : (
        text
      ),
    )}
  </Text>
);

export default LinkedText;
