<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>{{ content.subject }}</title>
  </head>
  {# Tables and inline styles, which every mail client renders. Nothing loads from a server. #}
  <body style="margin: 0; background: #f7f6f1">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f7f6f1">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; font-family: 'Atkinson Hyperlegible', 'Segoe UI', Helvetica, Arial, sans-serif; color: #1b241f; word-break: break-word">
            <tr>
              <td style="padding: 22px 28px; border-radius: 20px 20px 0 0; background: #143d2c; color: #ffffff; font-size: 24px; font-weight: 700">
                <span aria-hidden="true" style="color: #ffc23d">&#9733;</span> Tallywood
              </td>
            </tr>
            <tr>
              <td style="padding: 28px; border: 1px solid #e6e4da; border-top: 0; border-radius: 0 0 20px 20px; background: #ffffff">
                <h1 style="margin: 0 0 12px; font-size: 26px; line-height: 32px">{{ content.heading }}</h1>
                <p style="margin: 0 0 24px; font-size: 17px; line-height: 26px">{{ content.introduction }}</p>
                <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                  <tr>
                    <td align="center" style="border-radius: 28px; background: #1f6b4a">
                      <a href="{{ content.action_url }}" style="display: block; padding: 16px 24px; color: #ffffff; font-size: 17px; font-weight: 700; text-decoration: none">{{ content.action_label }}</a>
                    </td>
                  </tr>
                  <tr>
                    <td align="center" style="padding: 24px 0 10px; color: #5a665f; font-size: 15px">{{ content.code_label }}</td>
                  </tr>
                  <tr>
                    <td align="center" style="padding: 16px; border-radius: 14px; background: #fff3d1; color: #3d2a00; font-family: Menlo, Consolas, monospace; font-size: 28px; font-weight: 700; letter-spacing: 5px">{{ content.code }}</td>
                  </tr>
                </table>
                <p style="margin: 24px 0 0; color: #5a665f; font-size: 14px; line-height: 21px">{{ content.closing }}</p>
              </td>
            </tr>
            <tr>
              <td align="center" style="padding: 20px; color: #5a665f; font-size: 13px">Positive points and tools for your classroom</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
