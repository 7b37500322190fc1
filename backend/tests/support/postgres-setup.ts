import { startPostgres } from './postgres';

export default async function setUpPostgres(project) {
  const postgres = await startPostgres();
  project.provide('postgresUrl', postgres.url);
  return postgres.stop;
}
