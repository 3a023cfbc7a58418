import { sql, type Expression, type RawBuilder } from "kysely";

/** SQL condition: neither `viewerId` nor the user in `userColumn` has blocked the other. */
export function excludeBlocked(viewerId: string, userColumn: string): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(userColumn)} not in (
    select target_id from user_blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from user_blocks where target_id = ${viewerId}
  )`;
}

/** SQL condition: the household has members, and each one is published to `viewerId`. */
export function isCellarPublished(
  viewerId: string,
  householdId: Expression<string>,
): RawBuilder<boolean> {
  return sql<boolean>`(
    select coalesce(bool_and(published.id is not null and ${excludeBlocked(viewerId, "member.id")}), false)
    from users member left join published_users published using (id)
    where member.household_id = ${householdId} and member.deleted_at is null
  )`;
}

/** SQL condition: the row of `users` shares a follow, a household or a tasting with `viewerId`. */
export function isConnectedTo(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    exists (select from user_follows where follower_id = ${viewerId} and target_id = users.id)
    or exists (select from user_follows where follower_id = users.id and target_id = ${viewerId})
    or users.household_id = (select household_id from users viewer where viewer.id = ${viewerId})
    or exists (
      select from tasting_members viewer join tasting_members other using (tasting_id)
      where viewer.user_id = ${viewerId} and other.user_id = users.id
    )
  )`;
}
