<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Catalogue console</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="main.css" />
        <style>
            body {
                margin: 0;
                font-family: system-ui, sans-serif;
            }
            #console {
                height: 100vh;
            }
            /* Studio lets a pinned cell slide out of place when it has the focus. */
            #console td[style*='left:'] {
                position: sticky;
            }
        </style>
        <script defer src="main.js"></script>
    </head>
    <body>
        <div id="console"></div>
    </body>
</html>
