import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { brandGradient } from '@/theme/tokens';

const left = { x: 0, y: 0.5 };
const right = { x: 1, y: 0.5 };

/** Paints its parent, which needs `overflow-hidden` to round it. */
export function BrandFill() {
  return <LinearGradient colors={brandGradient} start={left} end={right} style={StyleSheet.absoluteFill} />;
}
