import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

// A phone cannot read a folder of SQL files, so the app imports them as one JSON list.
const migrationsFolder = 'src/data/migrations';
const steps = readMigrationFiles({ migrationsFolder }).map((migration) => migration.sql.join(''));
writeFileSync(`${migrationsFolder}/steps.json`, `${JSON.stringify(steps, null, 2)}\n`);
