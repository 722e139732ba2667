/** Makes every statement on a table fail. Returns the function that mends it. */
export async function breakTable(world, table) {
  const { schema } = world.backend.database.sql;
  const away = `${table}Away`;
  await schema.alterTable(table).renameTo(away).execute();
  return () => schema.alterTable(away).renameTo(table).execute();
}
