import DiceOne from '@phosphor-icons/core/assets/regular/dice-one.svg';
import {t} from 'i18next';
import {Component, type ReactNode} from 'react';
import {View} from 'react-native';
import Button from '~/component/Button/Button';
import EmptyState from '~/component/States/EmptyState';

type Props = {children: ReactNode};

/** Keeps a screen's crash from taking the header and the way back. */
class ScreenBoundary extends Component<Props, {crashed: boolean}> {
  state = {crashed: false};

  static getDerivedStateFromError = () => ({crashed: true});

  render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <View className="w-full max-w-2xl flex-1 justify-center self-center p-4">
        <EmptyState
          icon={DiceOne}
          title={t('problems.crashed')}
          text={t('problems.crashedHint')}>
          <Button
            variant="tonal"
            label={t('buttons.retry')}
            onPress={() => this.setState({crashed: false})}
          />
        </EmptyState>
      </View>
    );
  }
}

export default ScreenBoundary;
