alter table idempotency_keys add column created_at timestamptz(3) not null default now();
create index on idempotency_keys (created_at) where request_hash <> '';

-- All that is left of an old idempotency key is 8 bytes of its hash, which is enough to refuse a late repeat.
-- An account's digests are spread over a few rows, so that a write reads only a share of them.
create table spent_keys (
    user_id uuid not null references users on delete cascade,
    bucket smallint not null,
    digests bigint[] not null,
    primary key (user_id, bucket)
);

-- The devices and addresses from which an account has signed in. Strangers' wrong guesses do not count against them.
create table known_origins (
    user_id uuid not null references users on delete cascade,
    origin_hash bytea not null,
    last_used_at timestamptz(3) not null default now(),
    primary key (user_id, origin_hash)
);
