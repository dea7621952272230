.panel {
  align-self: start;
  max-height: 100%;
  overflow: auto;
  accent-color: var(--brand);

  :is(header, section, ul) {
    display: grid;
    gap: 5px;
  }

  section {
    margin-top: 15px;
    border-top: 1px solid var(--tint);
    padding-top: 10px;
  }

  h3 {
    font: 14px/32px Montserrat-Bold;
  }

  :is(p, small) {
    display: block;
    color: var(--muted);
    font: 12px/1.45 Montserrat-Medium;
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 32px;
  }

  input {
    min-width: 20px;
    height: 24px;
    margin: 0;
    cursor: pointer;
  }

  select {
    min-height: 28px;
    border: 1px solid var(--muted);
    border-radius: 6px;
    background: var(--page);
    color: inherit;
    font: 12px Montserrat-Medium;
  }

  ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }

  li button {
    width: 100%;
    border-color: var(--tint);
    background: var(--page);
    text-align: start;
  }
}
