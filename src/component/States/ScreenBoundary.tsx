import DiceOne from '@phosphor-icons/core/assets/regular/dice-one.svg';
import {t} from 'i18next';
import {Component, type ReactNode} from 'react';
import {View} from 'react-native';
import Button from '~/component/Button/Button';
import EmptyState from '~/component/States/EmptyState';
import {$online} from '~/store/connection';
import {forgetReplies} from '~/store/query-cache';

type Props = {children: ReactNode};

/** Keeps a screen's crash from taking the header and the way back. */
class ScreenBoundary extends Component<Props, {crashed: boolean}> {
  state = {crashed: false};

  static getDerivedStateFromError = () => ({crashed: true});

  retry = () => {
    // The cause may be a reply that an older version saved. Offline, none could be replaced.
    if ($online.get()) {
      forgetReplies(() => true);
    }
    this.setState({crashed: false});
  };

  render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <View className="w-full max-w-2xl grow justify-center self-center p-4">
        <EmptyState
          icon={DiceOne}
          title={t('problems.crashed')}
          text={t('problems.crashedHint')}>
          <Button
            variant="tonal"
            label={t('buttons.retry')}
            onPress={this.retry}
          />
        </EmptyState>
      </View>
    );
  }
}

export default ScreenBoundary;
