.invitation-card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  padding: 0.5em;
  font-size: 14px;
  line-height: 1.35;
  border: 1px solid var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-md);
  overflow-wrap: anywhere;
}

.invitation-card > svg {
  width: 216px;
  height: auto;
}

.invitation-card > div {
  display: grid;
  flex: 1 1 15em;
  gap: 0.5em;
  padding: 0.5em;
}

.invitation-card :is(h3, p) {
  margin: 0;
}

.invitation-card h3 {
  margin-top: -0.35em;
  font-size: 1.3em;
  line-height: 1.2;
}

.invitation-card small {
  font-size: 0.9em;
  color: var(--mantine-color-dimmed);
}

.invitation-card code {
  font-family: var(--mantine-font-family-monospace);
  font-size: 1em;
}

.invitation-card b {
  display: inline-block;
  width: 100%;
  font-size: 1.45em;
}

.printed-cards {
  display: none;
}

@page invitations {
  margin: 10mm;
}

@media print {
  body:has(> .printed-cards) {
    overflow: visible !important;
    background: none;
    page: invitations;
  }

  body:has(> .printed-cards) > :not(.printed-cards) {
    display: none !important;
  }

  .printed-cards {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }

  /* Eight fit A4 and Letter, edge to edge, so one cut parts two. */
  .invitation-card {
    flex-wrap: nowrap;
    min-height: 63mm;
    font-size: 8.5pt;
    border-style: dashed;
    border-radius: 0;
    break-inside: avoid;
  }

  .invitation-card > svg {
    flex: none;
    width: 36mm;
  }
}
