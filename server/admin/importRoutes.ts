import { Hono, type Context } from 'hono';
import { html } from 'hono/html';

import { products } from '../content/articles';
import { readGeoNames } from '../content/imports/geoNames';
import { readPharmacyCsv } from '../content/imports/pharmacyCsv';
import { ImportRefused, UPLOAD_LIMIT_MB } from '../content/imports/upload';
import { importPharmacies } from '../content/pharmacies';
import { importedCountries, importPostcodes } from '../content/postcodes';
import { fieldView, input } from './fields';
import { adminPage, alertView, countText, sectionPath, SECTIONS, successView, type AdminEnv } from './layout';

const PATH = sectionPath('imports');

const EXAMPLE = `Name,Address,Latitude,Longitude,Products
Sample pharmacy,"1 Example Street, Boston",42.3601,-71.0589,First product; Second product`;

const fileView = (name: string, label: string, accept: string) =>
  fieldView(name, {
    label,
    hint: `Up to ${UPLOAD_LIMIT_MB} MB.`,
    control: input(html`type="file" accept="${accept}" required`),
  });

async function importsPage(c: Context<AdminEnv>, outcome?: string | ImportRefused, replace = false) {
  const countries = (await importedCountries(c.var.db)).map(({ country, count }) => `${country} (${countText(count)})`);
  const isRefused = outcome instanceof ImportRefused;
  const content = html`<h1>${SECTIONS.imports}</h1>
    ${
      isRefused
        ? alertView(
            html`<strong>Nothing was imported.</strong>
              <ul>
                ${outcome.reasons.map((reason) => html`<li>${reason}</li>`)}
              </ul>`,
          )
        : outcome && successView(outcome)
    }
    <form class="card" method="post" action="${PATH}/pharmacies" enctype="multipart/form-data">
      <h2>Pharmacies</h2>
      <p>
        Save the spreadsheet as CSV UTF-8, with these columns in any order. Name the products as they are under
        Products. A pharmacy with the same name and address is updated.
      </p>
      <pre>${EXAMPLE}</pre>
      ${fileView('pharmacies', 'CSV file', '.csv,.tsv,.txt')}
      <label class="choice">
        <input type="checkbox" name="replace" ${replace && 'checked'} /> Remove every pharmacy that is not in this file
      </label>
      <p><button class="main">Import pharmacies</button></p>
    </form>
    <form class="card" method="post" action="${PATH}/postcodes" enctype="multipart/form-data">
      <h2>Postcodes</h2>
      <p>
        US ZIP codes are built in. For another country, download its file from
        <a href="https://download.geonames.org/export/zip/">GeoNames</a> and unzip it. It replaces that country’s
        postcodes.
      </p>
      ${countries.length > 0 && html`<p class="muted">Imported: ${countries.join(', ')}</p>`}
      ${fileView('postcodes', 'GeoNames file', '.txt,.tsv')}
      <p><button class="main">Import postcodes</button></p>
    </form>`;
  return adminPage(c, SECTIONS.imports, content, isRefused ? 400 : 200);
}

/** Runs an import on the file in the field `name`, and shows what came of it. */
async function importFile(
  c: Context<AdminEnv>,
  name: string,
  run: (bytes: Uint8Array, replace: boolean) => Promise<string>,
) {
  const { [name]: file, replace } = await c.req.parseBody();
  try {
    if (!(file instanceof Blob) || file.size === 0) throw new ImportRefused(['Choose a file that is not empty.']);
    return await importsPage(c, await run(new Uint8Array(await file.arrayBuffer()), !!replace));
  } catch (error) {
    if (error instanceof ImportRefused) return importsPage(c, error, !!replace);
    throw error;
  }
}

export const importRoutes = new Hono<AdminEnv>()
  .get('/*', (c) => importsPage(c))
  .post('/pharmacies', (c) =>
    importFile(c, 'pharmacies', async (bytes, replace) => {
      const list = readPharmacyCsv(bytes, await products.all(c.var.db));
      await importPharmacies(c.var.db, list, { replace });
      return `Imported ${countText(list.length)} ${list.length === 1 ? 'pharmacy' : 'pharmacies'}.`;
    }),
  )
  .post('/postcodes', (c) =>
    importFile(c, 'postcodes', async (bytes) => {
      const { postcodes, unplaced } = readGeoNames(bytes);
      await importPostcodes(c.var.db, postcodes);
      const leftOut = unplaced > 0 ? ` Lines left out for having no coordinates: ${countText(unplaced)}.` : '';
      return `Imported ${countText(postcodes.length)} ${postcodes.length === 1 ? 'postcode' : 'postcodes'}.${leftOut}`;
    }),
  );
