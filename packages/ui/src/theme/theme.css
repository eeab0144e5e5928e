/*
 * The `-ink` colours are for text and icons: each keeps 4.5:1 on every ground of its theme.
 * `paper` lies behind symbols. It is light in both themes, so a formation's colour reads the same.
 */
@layer theme {
  :root {
    @variant light {
      --color-ground: #ffffff;
      --color-surface: #f3f3f3;
      --color-raised: #ffffff;
      --color-line: #dadada;
      --color-ink: #1e1e1e;
      --color-muted-ink: #595959;
      --color-accent-ink: #2c58ab;
      --color-accent-wash: #e4ebf8;
      --color-danger-ink: #ad2a2a;
      --color-danger-wash: #fbe9e9;
      --color-caution-ink: #6b4700;
      --color-caution-wash: #fff1cf;
      --color-paper: #f3f3f3;
      --color-map-ground: #e9e5dc;
      --color-map-grid: #d5d0c4;
    }

    @variant dark {
      --color-ground: #131313;
      --color-surface: #1e1e1e;
      --color-raised: #242424;
      --color-line: #333333;
      --color-ink: #f5f5f5;
      --color-muted-ink: #b4b4b4;
      --color-accent-ink: #9bbcf7;
      --color-accent-wash: #1e2c46;
      --color-danger-ink: #f59a9a;
      --color-danger-wash: #3d1c1c;
      --color-caution-ink: #f5d488;
      --color-caution-wash: #382c10;
      --color-paper: #dcdcdc;
      --color-map-ground: #34363a;
      --color-map-grid: #45484d;
    }
  }
}

@theme static {
  --color-accent: #3c6ec8;
  --color-danger: #c83c3c;
  --radius-small: 4px;
  --radius-medium: 8px;
  --radius-large: 16px;
  --radius-panel: 24px;
  --font-display: Montserrat_600SemiBold;
  --font-plain: SourceSans3_400Regular;
  --font-strong: SourceSans3_600SemiBold;
}

/* The browser's checkbox or radio: its unseen input covers the label, which shows its state. */
@utility choice {
  @variant web {
    & > :has(> input) {
      display: contents;
    }
    & input {
      @apply absolute inset-0 z-10 m-0 size-full cursor-pointer appearance-none opacity-0;
    }
    &:active {
      opacity: 0.6;
    }
    &:has(:disabled) {
      opacity: 0.4;
    }
    &:has(:focus-visible) {
      outline: 2px solid var(--color-accent-ink);
      outline-offset: -2px;
    }
  }
}
