* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    15px/1.45 system-ui,
    sans-serif;
  color: #101528;
  background: #fff;
}
a {
  color: inherit;
  text-decoration: none;
}
svg {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 12px;
}
header,
main,
footer {
  max-width: 960px;
  margin: auto;
  padding: 16px;
}
header {
  display: flex;
  justify-content: space-between;
  font-weight: 700;
}
header a:last-child,
footer a {
  color: #2443c4;
}
footer {
  text-align: center;
}
main {
  display: grid;
  gap: 16px;
  padding-top: 0;
}
h1 {
  font-size: 24px;
  line-height: 1.2;
}
small,
footer {
  color: #566078;
}
.offer {
  display: grid;
  gap: 8px;
  justify-items: start;
  padding: 20px;
  border-radius: 12px;
  color: #fff;
  background: #131f66;
}
.button {
  padding: 12px 18px;
  border-radius: 999px;
  font-weight: 700;
  text-align: center;
  color: #101528;
  background: #ffb627;
}
.products {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(136px, 1fr));
  gap: 16px 12px;
}
.products b {
  display: block;
  margin-top: 6px;
}
.article {
  display: grid;
  gap: 12px;
  width: 100%;
  max-width: 560px;
  margin: auto;
}
