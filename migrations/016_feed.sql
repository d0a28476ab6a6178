-- Which catalogue records each statement changed. The feed sends those records as they are now, so no values are kept.
-- Writers only append, so they never wait for each other here.
create table catalogue_changes (
    id bigint generated always as identity primary key,
    -- Given once the change is committed. The id is no cursor, since a long transaction commits a low one late.
    position bigint unique,
    -- Random, and given with the position. A restored database reuses positions, but never a mark.
    mark uuid,
    kind text not null check (
        kind in ('makers', 'synonyms', 'models', 'manuals', 'parts', 'stock', 'confirmation', 'everything')
    ),
    -- For a confirmation of unchanged stock figures, only the lowest and highest part id.
    ids bigint[] not null default '{}',
    id_count integer not null generated always as (cardinality(ids)) stored,
    confirmed_at timestamptz(3),
    logged_at timestamptz(3) not null default clock_timestamp()
);
-- The log is never empty, so that a cursor always has an entry to name.
insert into catalogue_changes (kind) values ('everything');

grant select on catalogue_changes to spares_app;

-- The feed sends ids as JSON numbers, which are exact up to 2^53. Only an id typed by hand could be out of range.
alter table manufacturers add constraint id_in_range check (id between 1 and 9007199254740991) not valid;
alter table models add constraint id_in_range check (id between 1 and 9007199254740991) not valid;
alter table parts add constraint id_in_range check (id between 1 and 9007199254740991) not valid;
alter table manuals add constraint id_in_range check (id between 1 and 9007199254740991) not valid;
alter table synonyms add constraint id_in_range check (id between 1 and 9007199254740991);
