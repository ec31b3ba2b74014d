export const README = `This is an export from Sealbook, a phone app that seals field records as they are saved.

  proofs.json   The records with their hashes and signatures, and a signed list of contents.
  pages/        Further records, when there are many.
  media/        Photos, recordings and files, each named after its SHA-256.
  *.csv         The same records for a spreadsheet, in a CSV export.

To check that nothing has changed, get the key fingerprint from Settings on the phone
that made this export. Don't take it from the export itself. Then either:

  - in Sealbook on any phone, open Settings, then "Check an export"; or
  - in a copy of Sealbook's source code, run:
      npm run verify -- "the export" --key "the fingerprint"

Keep the export as it came. A CSV that a spreadsheet has saved again no longer verifies.
This note is not signed.
`.replaceAll('\n', '\r\n');
