-- The PDFs that imports of a folder have taken. They tell the next import which files it need not read again, and
-- which manual a changed file revises.
create table imported_pdfs (
    folder text not null,
    filed_as text not null,
    stamp text not null,
    sha256 text not null,
    primary key (folder, filed_as)
);

-- When each thing that monitoring asks about last happened.
create table latest_events (
    name text primary key,
    happened_at timestamptz(3) not null default now()
);
