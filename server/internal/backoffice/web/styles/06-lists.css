.details {
  display: grid;
  gap: 0.75rem;
}

.details dt {
  color: var(--secondary);
  font-size: 0.8125rem;
}

.details dd {
  color: var(--heading);
  overflow-wrap: anywhere;
}

.list {
  padding: 0;
  list-style: none;
}

.list > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
  padding-block: 0.75rem;
}

.list > li:first-child {
  padding-top: 0;
}

.list > li:last-child {
  padding-bottom: 0;
}

.list > li + li {
  border-top: 1px solid var(--border);
}

.grow {
  flex: 1 1 9rem;
  min-width: 0;
}

.file {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  max-width: 34rem;
  min-height: 44px;
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--border);
  border-radius: 10px;
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: anywhere;
}

.file:hover {
  border-color: var(--accent);
}

.thumbnail {
  flex: none;
  width: 4.5rem;
  height: 3rem;
  border-radius: 8px;
  background: var(--neutral-fill);
  object-fit: cover;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 10rem), 1fr));
  gap: 1rem;
  padding: 0;
  list-style: none;
}

.gallery :is(img, video) {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 12px;
  background: var(--neutral-fill);
  object-fit: cover;
}

.gallery.portrait img {
  aspect-ratio: 9 / 16;
}

.timeline {
  padding: 0;
  list-style: none;
}

.timeline > li {
  position: relative;
  display: grid;
  gap: 0.25rem;
  padding: 0 0 1.25rem 1.75rem;
}

.timeline > li:last-child {
  padding-bottom: 0;
}

.timeline > li::before {
  content: '';
  position: absolute;
  top: 0.3rem;
  left: 0;
  width: 0.75rem;
  height: 0.75rem;
  border: 2px solid var(--accent);
  border-radius: 50%;
}

.timeline > li:last-child::before {
  background: var(--accent);
}

.timeline > li:not(:last-child)::after {
  content: '';
  position: absolute;
  top: 1.3rem;
  bottom: 0;
  left: calc(0.375rem - 1px);
  border-left: 2px solid var(--border);
}
