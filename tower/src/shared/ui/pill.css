.pill {
  display: inline-block;
  padding: 1px 8px;
  border: 1px solid;
  border-radius: var(--mantine-radius-xl);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}
