export const help = `Usage: pestwork [command]

Commands:
  (none)                   Serve the API and the browser app
  backup <file>            Copy the database to a new file; the server may be running
  restore <file>           Replace the database with a backup; stop the server first
  reset-password <e-mail>  Print a new password for an account and sign it out everywhere
  -h, --help               Show this text
  -v, --version            Show the version

Settings, from the environment:
  PORT                  Port to listen on (4000)
  HOST                  Address to listen on (127.0.0.1)
  DATA_DIR              Folder of the SQLite database (./data)
  DATABASE_URL          postgres://… to use PostgreSQL instead
  TRUST_PROXY           Number of proxies in front, or their addresses (loopback if HOST is, else 0)
  MAP_TILE_URL          Base layer of the browser's map, https://…/{z}/{x}/{y}.png (none)
  MAP_TILE_ATTRIBUTION  Credit shown with that layer (none)
  WEB_DIR               Folder of the browser app (the one built in)`;
