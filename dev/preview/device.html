<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sunward</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./device/device.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar" aria-hidden="true">
      <svg viewBox="0 0 66 12" width="66" height="12" fill="currentColor">
        <path d="M0 8h3v4H0zM4.5 6h3v6h-3zM9 3h3v9H9zM13.5 0h3v12h-3z" />
        <rect
          x="40.5"
          y="0.5"
          width="22"
          height="11"
          rx="3.5"
          fill="none"
          stroke="currentColor"
          opacity="0.5" />
        <rect x="42" y="2" width="16" height="8" rx="2" />
        <path d="M64 4a2.2 2.2 0 0 1 0 4z" opacity="0.5" />
        <path d="M28.5 12l-8-8.5a11.5 11.5 0 0 1 16 0z" />
      </svg>
    </div>
    <div id="home-indicator"></div>
    <script type="module" src="./device/main.jsx"></script>
  </body>
</html>
