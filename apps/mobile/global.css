@import "tailwindcss";
@import "uniwind";
@import "../../packages/ui/src/theme/theme.css";

@source "../../packages/ui/src";
