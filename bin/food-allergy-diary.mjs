#!/usr/bin/env node
import { inRoot, readJson, stop } from '../scripts/lib/run.mjs';
import { defaultDataDir, serve } from '../scripts/lib/serve.mjs';

const USAGE = `Usage: food-allergy-diary [--help | --version]

Serves the Food Allergy Diary app, its API and its admin screens. Settings come from the environment:

  PORT           the port to listen on
  HOST           the address to listen on (loopback)
  PUBLIC_URL     the address that people open (http://localhost:PORT)
  DATA_DIR       the folder of the SQLite database (${defaultDataDir})
  DATABASE_URL   a PostgreSQL database to use instead
  SMTP_URL       the mail server for sign-in codes and reports
  EDITOR_EMAILS  who may sign in to the admin screens`;

const option = process.argv[2];
if (option === undefined) await serve();
else if (option === '--help' || option === '-h') console.log(USAGE);
else if (option === '--version') console.log(readJson(inRoot('package.json')).version);
else stop(`Unknown option ${option}\n\n${USAGE}`);
