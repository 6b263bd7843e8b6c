import WarningCircle from '@phosphor-icons/core/assets/regular/warning-circle.svg';
import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {useErrorAnchor} from '~/component/Inputs/use-error-anchor';
import Fact from '~/component/Rows/Fact';
import Text from '~/component/Text';

export type FieldProps = {label: string; hint?: string; error?: string};

type Props = FieldProps & {counter?: string; children: ReactNode};

/** A label above any control, and its error or hint below. */
const Field = ({label, hint, error, counter, children}: Props) => {
  const anchor = useErrorAnchor(Boolean(error));

  // iOS has no live regions.
  useEffect(() => {
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
    }
  }, [label, error]);

  return (
    <View {...anchor} className="gap-1.5">
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {counter ? (
          <Text variant="caption" tone="muted">
            {counter}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite">
          <Fact icon={WarningCircle} text={error} tone="bad" />
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
};

export default Field;
