import { RefreshControl, type RefreshControlProps } from 'react-native';

import { palette } from '../../theme/tokens';

/** For a screen's `refreshControl`. On Android the scroll view arrives as its child, with a style. */
export default function PullToRefresh(props: RefreshControlProps) {
  return (
    <RefreshControl
      tintColor={palette.ink}
      colors={[palette['on-action']]}
      progressBackgroundColor={palette.ink}
      {...props}
    />
  );
}
