:root {
  --color-background: #f7f3ec;
  --color-background-warm: #fff9f1;
  --color-surface: #ffffff;
  --color-surface-muted: #fbf9f5;
  --color-oval: #f7edda;
  --color-border: #e8dfd3;
  --color-border-control: #cfc7bb;
  --color-text: #25231f;
  --color-text-secondary: #6a655c;
  --color-accent: #2f5244;
  --color-accent-pressed: #233f34;
  --color-accent-surface: #e6ede7;
  --color-on-accent: #ffffff;
  --color-success: #2c5f32;
  --color-success-surface: #e4efe2;
  --color-warning: #7a5200;
  --color-warning-surface: #fbefd5;
  --color-error: #a3281c;
  --color-error-surface: #fbe9e6;
  --color-info: #1f4e8c;
  --color-info-surface: #e2ebf8;

  --space-xxs: 4px;
  --space-xs: 8px;
  --space-sm: 12px;
  --space-md: 16px;
  --space-lg: 24px;
  --space-xl: 32px;
  --space-xxl: 48px;

  --radius-control: 10px;
  --radius-card: 16px;
  --radius-card-large: 20px;
  --radius-pill: 999px;

  --font-headline: 'Fraunces Variable', Georgia, serif;
  --font-body: 'Inter Variable', system-ui, sans-serif;
}
