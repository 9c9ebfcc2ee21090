/* Extends the drop area over the empty part of the page. */
.page {
  flex: 1;
}

.storage {
  display: grid;
  min-width: 132px;
  margin-left: auto;
  padding-right: 6px;
  color: var(--color-text-secondary);
  font-size: 12px;
}

.storage > progress {
  width: 100%;
  margin-block: var(--space-xxs) 0;
}

.viewer {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  object-fit: contain;
}

.stage {
  overflow: hidden;
  border-radius: var(--radius-control);
}

.stage > * {
  max-height: 48dvh;
}

.image {
  composes: library from './MediaThumbnail.module.css';
}

.video {
  composes: screen from './MediaThumbnail.module.css';
}

.unplayable {
  position: relative;
}

.unplayable > p {
  position: absolute;
  inset: auto var(--space-md) var(--space-sm);
  color: var(--color-on-accent);
  font-size: 13px;
  text-align: center;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  align-items: start;
  gap: var(--space-md) var(--space-xl);
}

.usage {
  display: grid;
  gap: var(--space-xs);
  max-height: 160px;
  padding: var(--space-xxs);
  overflow-y: auto;
  list-style: none;
}

.usage > li {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  font-weight: 500;
  overflow-wrap: anywhere;
}

.usage svg {
  color: var(--color-text-secondary);
}

.libraryToolbar {
  flex-wrap: nowrap;
  justify-content: space-between;
}

/* The padding leaves room for the rings of selected and focused tiles. */
.libraryBody {
  height: min(440px, 100dvh - 280px);
  min-height: 160px;
  margin-inline: calc(-1 * var(--space-xs));
  padding: var(--space-xs);
  overflow-y: auto;
}

.libraryBody > * {
  flex: none;
}

.choices {
  --tile-width: 160px;
}

.picker {
  padding: var(--space-xs) var(--space-sm) var(--space-xs) var(--space-xs);
  border: 1px solid var(--color-border-control);
  border-radius: var(--radius-control);
}

.chosenPicture {
  display: grid;
  flex: none;
  place-items: center;
  width: 80px;
  height: 45px;
  overflow: hidden;
  border-radius: 6px;
  background: var(--color-background);
  color: var(--color-text-secondary);
}

.chosenName {
  flex: 1 1 100px;
  width: 0;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (max-width: 720px), (hover: none) {
  .dropHint {
    display: none;
  }
}

@media (max-width: 720px) {
  .storage {
    flex: 1 1 40%;
  }
}
