.overview {
  display: grid;
  gap: 24px;
}

.overview-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}

.overview strong {
  display: block;
  font-size: 15px;
  font-weight: 600;
}

.overview-setup {
  padding: 24px;
  border-radius: 20px;
  background: linear-gradient(135deg, #241765, #5b3bdc);
  color: #ffffff;
}

.overview-setup h2 {
  margin-bottom: 16px;
  font-size: 20px;
  font-weight: 700;
}

.overview-setup a {
  display: block;
  height: 100%;
  padding: 16px;
  border-radius: 16px;
  background: rgb(255 255 255 / 10%);
}

.overview-setup a:hover {
  background: rgb(255 255 255 / 16%);
}

.overview-setup a::before {
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  margin-bottom: 12px;
  border-radius: 50%;
  background: #ffffff;
  color: var(--color-primary-600);
  content: counter(list-item);
  font-weight: 700;
}

.overview-sources {
  display: grid;
  gap: 16px;
}

.overview-sources li {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  align-items: center;
}

.overview-sources a {
  flex-grow: 1;
}

.overview-sources a:hover strong {
  text-decoration: underline;
}

.overview-offline {
  padding: 2px 10px;
  border-radius: 12px;
  background: #c61f33;
  color: #ffffff;
  font-weight: 600;
}
