{% load i18n %}{% get_current_language as language %}<!doctype html>
{# Mail clients need tables and inline styles; the style element only adds the dark colors. #}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #0d0c18 !important; }
        .card { background: #19172b !important; color: #f3f2fc !important; }
        .muted { border-color: #2d2a47 !important; color: #a7a4c4 !important; }
        .muted a { color: #a899ff !important; }
        .button { background: #a899ff !important; }
        .button a { color: #17113f !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f4f4fb;">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 520px; table-layout: fixed; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; font-size: 15px; line-height: 1.5; overflow-wrap: break-word;">
      <tr>
        <td style="padding: 24px; border-radius: 28px 28px 0 0; background-color: #3f29a0; background-image: linear-gradient(135deg, #241765, #5b3bdc); color: #ffffff;">
          <img src="{{ logo_url }}" alt="" width="40" height="40" style="margin-right: 8px; vertical-align: middle;">
          <span style="font-size: 22px; font-weight: 800; vertical-align: middle;">Watchpost</span>
        </td>
      </tr>
      <tr>
        <td class="card" style="padding: 24px; border-radius: 0 0 28px 28px; background: #ffffff; color: #16152b;">
          <h1 style="margin: 0 0 8px; font-size: 20px; font-weight: 800; line-height: 1.3;">{{ subject }}</h1>
          <p style="margin: 0;">{{ paragraph }}</p>
          <table role="presentation" cellpadding="0" cellspacing="0" style="width: 100%; margin: 24px 0;">
            <tr>
              <td class="button" align="center" height="52" style="border-radius: 16px; background: #5138d6;">
                <a href="{{ action_url }}" style="display: block; padding: 14px 16px; color: #ffffff; font-size: 16px; font-weight: 700; text-decoration: none;">{{ action_label }}</a>
              </td>
            </tr>
          </table>
          <p class="muted" style="margin: 0 0 16px; color: #5e5c7a; font-size: 13px;">{{ note }}</p>
          <p class="muted" style="margin: 0; padding-top: 16px; border-top: 1px solid #e1e1f0; color: #5e5c7a; font-size: 13px;">
            {% translate "If the button does not work, copy this link into your browser:" %}<br>
            <a href="{{ action_url }}" style="color: #5138d6; word-break: break-all;">{{ action_url }}</a>
          </p>
        </td>
      </tr>
      <tr>
        <td class="muted" align="center" style="padding: 16px; color: #5e5c7a; font-size: 13px;">{% translate "Know what your cameras see." %}</td>
      </tr>
    </table>
  </body>
</html>
