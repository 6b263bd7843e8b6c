import {savedAtom} from '~/store/saved-atom';

export const $onboardingStep = savedAtom('onboarding-step', 0);
