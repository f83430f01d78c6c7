import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { read } from 'xlsx';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/reports');

const FONT_PATHS = {
  title: 'oswald/600SemiBold/Oswald_600SemiBold.ttf',
  text: 'archivo/400Regular/Archivo_400Regular.ttf',
  textBold: 'archivo/600SemiBold/Archivo_600SemiBold.ttf',
  figure: 'ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf',
};

/** Without this setting LibreOffice shows the cached values, and no formula is tested. */
const ALWAYS_RECALCULATE_SETTING = `<?xml version="1.0"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
<item oor:path="/org.openoffice.Office.Calc/Formula/Load">
<prop oor:name="OOXMLRecalcMode" oor:op="fuse"><value>0</value></prop>
</item></oor:items>`;

/** Returns the path of the file, which stays in output/reports to be looked at. */
export function saveFile(fileName, bytes) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  writeFileSync(filePath, bytes);
  return filePath;
}

/** Has LibreOffice recalculate and save each .xlsx file, and returns the parsed results. */
export function recalculateWorkbooks(filesBytes) {
  const directory = mkdtempSync(path.join(tmpdir(), 'centitakt-'));
  try {
    mkdirSync(path.join(directory, 'profile/user'), { recursive: true });
    writeFileSync(
      path.join(directory, 'profile/user/registrymodifications.xcu'),
      ALWAYS_RECALCULATE_SETTING,
    );
    const fileNames = filesBytes.map((bytes, index) => {
      writeFileSync(path.join(directory, `${index}.xlsx`), bytes);
      return `${index}.xlsx`;
    });
    const profileOption = `-env:UserInstallation=${pathToFileURL(path.join(directory, 'profile'))}`;
    const options = [profileOption, '--headless', '--convert-to', 'xlsx', '--outdir', 'result'];
    execFileSync('soffice', [...options, ...fileNames], { cwd: directory, stdio: 'pipe' });
    return fileNames.map((fileName) =>
      read(readFileSync(path.join(directory, 'result', fileName))),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Prints with Chromium, the engine of Android's web view, on the paper that the app asks for. */
export function createChromiumPrinting(page, files) {
  const readFont = (fontPath) =>
    readFileSync(require.resolve(`@expo-google-fonts/${fontPath}`), 'base64');
  return {
    loadFonts: async () =>
      Object.fromEntries(
        Object.entries(FONT_PATHS).map(([role, fontPath]) => [role, readFont(fontPath)]),
      ),
    async printToPdf(html, pdfPath) {
      await page.setContent(html);
      files.setBytes(pdfPath, await page.pdf({ preferCSSPageSize: true }));
    },
  };
}

/** Returns the lines of text of each page, as poppler extracts them. */
export function readPdfPages(filePath) {
  const text = execFileSync('pdftotext', ['-layout', filePath, '-'], {
    encoding: 'utf8',
    maxBuffer: 1e8,
  });
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) =>
      page
        .split('\n')
        .map((line) => line.trim().replace(/\s+/g, ' '))
        .filter(Boolean),
    );
}

export function readPdfInfo(filePath, ...options) {
  return execFileSync('pdfinfo', [...options, filePath], { encoding: 'utf8' });
}
