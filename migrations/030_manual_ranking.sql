-- index_version is the INDEX_VERSION of contract/wordIndex.ts that indexed the manual. A job indexes older ones again.
-- content_version rises whenever anything that is read from the file changes, so that phones renew their downloads.
alter table manuals
    add column index_version smallint not null default 1,
    add column content_version integer not null default 0;

-- weights and lines run beside pages. best is the highest weight, which lets a search leave most manuals unread.
alter table manual_terms
    add column weights smallint[] not null default '{}',
    add column lines integer[] not null default '{}',
    add column best smallint not null default 0,
    drop constraint manual_terms_pkey,
    add primary key (term, manual_id) include (best);

-- Some print can be read in several ways. A row holds only while the catalogue has none of the keys in `unless`.
alter table manual_numbers
    add column unless text[] collate "C" not null default '{}',
    drop constraint manual_numbers_pkey,
    add primary key (manual_id, key, unless);

-- The text of the files that a manual used to have, by which bookmarks and links follow their pages into the new one.
create table manual_revisions (
    manual_id bigint not null references manuals on delete cascade,
    sha256 text not null,
    texts text[] not null,
    replaced_at timestamptz(3) not null default now(),
    primary key (manual_id, sha256)
);

grant select on manual_revisions to spares_app;
grant select (content_version, index_version) on manuals to spares_app;
