@page {
  margin: 18mm;
}

@media print {
  :root {
    --background: #ffffff;
    --body: #000000;
    --heading: #000000;
    font-size: 11pt;
  }

  .sidebar,
  .back-link,
  .button,
  .filters,
  .no-print {
    display: none;
  }

  .shell,
  .columns {
    display: block;
  }

  .page,
  .card {
    max-width: none;
    padding: 0;
    border: 0;
    box-shadow: none;
  }

  .prose {
    max-width: none;
  }

  a {
    color: inherit;
    text-decoration: none;
  }

  h2 {
    break-after: avoid;
  }

  tr,
  .details > div {
    break-inside: avoid;
  }
}
