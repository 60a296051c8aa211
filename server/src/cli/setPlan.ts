import { emailSchema, PLAN_IDS } from '@vencejo/core';
import { z } from 'zod';
import { runDatabaseCommand } from '../db/runCommand';
import { grantPlan } from '../features/billing/grantPlan';

const argumentsSchema = z.tuple([emailSchema, z.string().toLowerCase().pipe(z.enum(PLAN_IDS))]);

await runDatabaseCommand(async db => {
  const { data: commandArguments } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!commandArguments) throw new Error(`Usage: npm run plan:set -- EMAIL ${PLAN_IDS.join('|')}`);
  const [email, plan] = commandArguments;
  const user = await grantPlan(db, email, plan, new Date());
  console.log(
    user.plan === plan
      ? `${email} now has the ${plan} plan.`
      : `${email} is granted ${plan}, but keeps ${user.plan} through a purchase or a team.`,
  );
});
