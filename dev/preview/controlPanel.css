body {
  display: flex;
  flex-wrap: wrap;
  gap: 48px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  margin: 0;
  color: #211814;
  background: #dbd3c8;
  font: 15px/22px 'PlusJakartaSans-Regular';
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #211814;
  border-radius: 52px;
}

aside {
  display: grid;
  gap: 10px;
  width: 340px;
}

h1,
h2,
p {
  margin: 0;
}

h1,
h2 {
  font: 26px/31px 'Fraunces-Bold';
}

h2 {
  margin-top: 16px;
  font-size: 19px;
}

form {
  display: flex;
  gap: 8px;
}

form input,
button {
  min-width: 0;
  padding: 10px 14px;
  border: 0;
  border-radius: 14px;
  background: white;
  font: inherit;
}

form input {
  flex: 1;
}

button {
  color: white;
  background: #b4471f;
  cursor: pointer;
}

output {
  height: 110px;
  overflow: auto;
  white-space: pre-wrap;
}
