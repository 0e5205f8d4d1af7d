@font-face {
  font-family: 'Golos Text';
  font-weight: 400;
  font-display: swap;
  src: url('GolosText_400Regular.ttf');
}

@font-face {
  font-family: 'Golos Text';
  font-weight: 600;
  font-display: swap;
  src: url('GolosText_600SemiBold.ttf');
}

@font-face {
  font-family: 'Golos Text';
  font-weight: 800;
  font-display: swap;
  src: url('GolosText_800ExtraBold.ttf');
}

:root {
  color-scheme: light;
  --background: #f8fafc;
  --surface: #ffffff;
  --heading: #0f172a;
  --body: #475569;
  --secondary: #64748b;
  --border: #e2e8f0;
  --input-border: #7c8ba1;
  --accent: #176b87;
  --on-accent: #ffffff;
  --tint: #f0f9ff;
  --error: #b91c1c;
  --success: #15803d;
  --success-fill: #dcfce7;
  --warning: #b45309;
  --warning-fill: #fef3c7;
  --danger: #b91c1c;
  --danger-fill: #fee2e2;
  --info: #1d4ed8;
  --info-fill: #dbeafe;
  --neutral: #475569;
  --neutral-fill: #f1f5f9;
  --shadow: 0 2px 6px rgb(15 23 42 / 4%);
  --popup-shadow: 0 12px 32px rgb(15 23 42 / 18%);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0b132b;
    --surface: #1c2541;
    --heading: #f8fafc;
    --body: #cbd5e1;
    --secondary: #94a3b8;
    --border: #3a506b;
    --accent: #38bdf8;
    --on-accent: #0b132b;
    --tint: #0f2942;
    --error: #f87171;
    --success: #4ade80;
    --success-fill: #0f3527;
    --warning: #fbbf24;
    --warning-fill: #3b2a0c;
    --danger: #f87171;
    --danger-fill: #3f1720;
    --info: #93c5fd;
    --info-fill: #172f63;
    --neutral: #cbd5e1;
    --neutral-fill: #263252;
  }
}
