import { StyleSheet } from 'react-native';

export const layers = StyleSheet.create({
  card: { boxShadow: '0 4px 14px #2f21110f' },
  floating: { boxShadow: '0 6px 20px #2f211129' },
  /** For a container whose empty parts let taps through to what lies beneath. */
  passThrough: { pointerEvents: 'box-none' },
});
