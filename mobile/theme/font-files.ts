import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import bold from '@/assets/fonts/Pretendard-Bold.otf';
import regular from '@/assets/fonts/Pretendard-Regular.otf';
import { fonts } from './tokens';

export const fontFiles = { [fonts.regular]: regular, [fonts.bold]: bold, ...MaterialCommunityIcons.font };
