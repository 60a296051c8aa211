.dev-panel,
.share-dialog {
  box-sizing: border-box;
  background: #fff;
  color: #1a1a1a;
  font:
    14px/1.5 Inter-Regular,
    sans-serif;
  h2 {
    margin: 20px 0 8px;
    font:
      15px Inter-Bold,
      sans-serif;
  }
  p,
  small {
    margin: 0;
    color: #666;
  }
  small {
    display: block;
  }
  label {
    display: flex;
    gap: 8px;
    align-items: center;
    padding: 4px 0;
  }
  article {
    padding: 10px 0;
    border-top: 1px solid #e5e7eb;
  }
  pre {
    margin: 4px 0;
    font: inherit;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  button {
    padding: 8px 12px;
    border: 1px solid #d1d5db;
    border-radius: 10px;
    background: #fff;
    font:
      14px Inter-SemiBold,
      sans-serif;
    cursor: pointer;
  }
}
.accounts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.dev-panel {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 10000;
  translate: -50%;
  summary {
    padding: 0 8px;
    list-style: none;
    background: #1a1a1a;
    color: #fff;
    font-size: 9px;
    text-align: center;
    cursor: pointer;
  }
  &[open] {
    width: 100%;
    max-height: 100%;
    padding: 0 20px 20px;
    overflow-y: auto;
  }
  &[open] summary {
    padding: 12px;
    font-size: 14px;
  }
}

.framed {
  display: flex;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #e9ecf2;
  #app {
    height: min(844px, 100vh - 52px);
  }
  iframe {
    width: 390px;
    margin: -10px 0;
    border: 10px solid #1a1a1a;
    border-radius: 32px;
    background: #fff;
  }
  .dev-panel {
    position: static;
    width: 340px;
    max-height: min(864px, 100vh - 32px);
    border-radius: 20px;
    translate: none;
  }
  summary {
    display: none;
  }
}

.share-dialog {
  width: 100%;
  max-width: none;
  margin-bottom: 0;
  border: 0;
  border-radius: 20px 20px 0 0;
  form {
    display: grid;
    gap: 12px;
    overflow-wrap: anywhere;
  }
}
