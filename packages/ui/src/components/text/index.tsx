import type { Ref } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useRevealedError } from "../dialog/dialog-contexts";

export const TONES = {
  ink: "text-ink",
  muted: "text-muted-ink",
  accent: "text-accent-ink",
  danger: "text-danger-ink",
  caution: "text-caution-ink",
  white: "text-white",
} as const;

export type Tone = keyof typeof TONES;

const VARIANTS = {
  reading: "font-display text-[24px]",
  title: "font-display text-[20px]",
  key: "font-strong text-[24px]",
  strong: "font-strong text-[17px] leading-[22px]",
  body: "font-plain text-[17px] leading-[22px]",
  small: "font-plain text-[15px] leading-[20px]",
  label: "font-strong text-[14px] leading-[18px]",
  caption: "font-plain text-[13px] leading-[17px]",
  tiny: "font-plain text-[11px] leading-[15px]",
} as const;

export interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof VARIANTS;
  readonly tone?: Tone;
  readonly ref?: Ref<NativeText>;
}

export function Text({ variant = "body", tone = "ink", className = "", ...props }: TextProps) {
  return <NativeText className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...props} />;
}

/** What is wrong with the input beside it. */
export function ErrorText({
  children,
  className,
}: {
  readonly children?: string;
  readonly className?: string;
}) {
  const ref = useRevealedError(!!children);
  if (!children) return null;
  return (
    <Text ref={ref} role="alert" variant="label" tone="danger" className={className}>
      {children}
    </Text>
  );
}
