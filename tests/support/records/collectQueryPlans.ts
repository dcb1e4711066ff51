/** Runs `action` with an executor, and returns the plan of each statement that it executed. */
export async function collectQueryPlans(database, action): Promise<string[]> {
  const plans = [];
  await action({
    async execute(sql, parameters) {
      const steps = await database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      plans.push(steps.map(step => step.detail).join('; '));
      return database.execute(sql, parameters);
    },
  });
  return plans;
}
