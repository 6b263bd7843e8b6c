import MagnifyingGlass from '@phosphor-icons/core/assets/regular/magnifying-glass.svg';
import type {ComponentProps} from 'react';
import TextField from '~/component/Inputs/TextField';

const SearchField = (props: ComponentProps<typeof TextField>) => (
  <TextField
    icon={MagnifyingGlass}
    autoCorrect={false}
    enterKeyHint="search"
    maxLength={60}
    {...props}
  />
);

export default SearchField;
