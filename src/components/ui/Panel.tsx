import { View, type ViewProps } from 'react-native';

interface PanelProps extends ViewProps {
  /** No padding, for rows that reach its edges. */
  flush?: boolean;
}

/** The card that groups a screen's content. */
export default function Panel({ flush, className = '', ...rest }: PanelProps) {
  return (
    <View
      className={`rounded-card border border-divider bg-card ${flush ? 'overflow-hidden' : 'gap-4 p-4'} ${className}`}
      {...rest}
    />
  );
}
