-- Turns a batch of keys older than 30 days into digests, and says whether there were any. A withdrawn key has an empty
-- hash, and stays, since its write never happened.
create or replace function fold_old_keys() returns boolean language plpgsql as $$
begin
    -- One node at a time, and never during a deletion.
    perform pg_advisory_xact_lock(hashtextextended('old keys', 0)), pg_advisory_xact_lock_shared(hashtextextended('team', 0));
    with old as (
        delete from idempotency_keys where (user_id, key) in (
            select user_id, key from idempotency_keys
            where request_hash <> '' and created_at < now() - interval '30 days' limit 5000
        )
        returning user_id, key_digest(key) as digest
    )
    insert into spent_keys select user_id, digest & 15, array_agg(digest) from old group by 1, 2
    on conflict (user_id, bucket) do update set digests = spent_keys.digests || excluded.digests;
    return found;
end $$;
