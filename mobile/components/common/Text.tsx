import { Text as NativeText, type TextProps } from 'react-native';

const variants = {
  display: { size: 'text-[1.75rem] leading-[2.25rem]', bold: true },
  title: { size: 'text-[1.25rem] leading-[1.75rem]', bold: true },
  heading: { size: 'text-[1.0625rem] leading-[1.5rem]', bold: true },
  body: { size: 'text-[1rem] leading-[1.375rem]', bold: false },
  detail: { size: 'text-[0.875rem] leading-[1.25rem]', bold: false },
  label: { size: 'text-[0.8125rem] leading-[1.125rem]', bold: false },
};

const tones = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  hint: 'text-hint',
  brand: 'text-brand',
  ember: 'text-ember',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  page: 'text-page',
};
export type Tone = keyof typeof tones;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  bold?: boolean;
}

/** Size, colour and weight are props; `className` is for layout and alignment. */
export function Text({ variant = 'body', tone = 'ink', bold, className = '', ...rest }: Props) {
  const look = variants[variant];
  const face = (bold ?? look.bold) ? 'font-strong' : 'font-regular';
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      className={`${look.size} ${face} ${tones[tone]} ${className}`}
      {...rest}
    />
  );
}
