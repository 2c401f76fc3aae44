use std::time::Duration;

use anyhow::{Context, anyhow};
use askama::Template;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, MultiPart},
};
use tokio::time::timeout;
use url::Url;
use uuid::Uuid;

use crate::{auth::reset::RESET_CODE_LIFETIME_MINUTES, config::Config, invitations::INVITATION_LIFETIME_DAYS};

/// Covers the whole delivery. lettre's own timeout covers only connecting.
const DELIVERY_TIMEOUT: Duration = Duration::from_secs(8);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    public_url: Url,
}

pub struct InvitationDetails<'a> {
    pub owner_name: &'a str,
    pub class_name: &'a str,
    pub code: &'a str,
}

/// The text of a mail that delivers a code, in the layout of `templates/mail.html` and `mail.txt`.
struct Content<'a> {
    subject: String,
    heading: String,
    introduction: String,
    action_label: &'static str,
    action_url: Url,
    code_label: &'static str,
    code: &'a str,
    closing: String,
}

#[derive(Template)]
#[template(path = "mail.html")]
struct HtmlBody<'a> {
    content: &'a Content<'a>,
}

#[derive(Template)]
#[template(path = "mail.txt")]
struct TextBody<'a> {
    content: &'a Content<'a>,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str())
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self { transport, sender: config.mail_from.clone(), public_url: config.public_url.clone() })
    }

    /// Returns whether the SMTP server accepted the mail.
    pub async fn send_invitation(&self, recipient: &str, details: &InvitationDetails<'_>) -> bool {
        let InvitationDetails { owner_name, class_name, code } = details;
        let mut action_url = self.public_url.clone();
        action_url.set_path(&format!("/invite/{code}"));
        let content = Content {
            subject: format!("{owner_name} invited you to teach {class_name} on Tallywood"),
            heading: format!("Teach {class_name} together"),
            introduction: format!(
                "{owner_name} has invited you to co-teach {class_name} on Tallywood. \
                 You’ll be able to award points, take attendance, run the classroom tools and see the stats."
            ),
            action_label: "Accept invitation",
            action_url,
            code_label: "Or enter this invitation code in the app",
            code,
            closing: format!(
                "The code works once and lasts {INVITATION_LIFETIME_DAYS} days. Each teacher has their own \
                 subscription, which starts with a free trial. If you weren’t expecting this, you can ignore it."
            ),
        };
        self.send_content(recipient, &content).await
    }

    /// Returns whether the SMTP server accepted the mail.
    pub async fn send_reset_code(&self, recipient: &str, code: &str) -> bool {
        let mut action_url = self.public_url.clone();
        action_url.set_path("/reset-password");
        action_url.query_pairs_mut().append_pair("email", recipient).append_pair("code", code);
        let content = Content {
            subject: "Reset your Tallywood password".to_owned(),
            heading: "Reset your password".to_owned(),
            introduction: "Choose a new password and you’ll be back with your classes. Their points are safe."
                .to_owned(),
            action_label: "Choose a new password",
            action_url,
            code_label: "Or enter this reset code in the app",
            code,
            closing: format!(
                "The code works once and lasts {RESET_CODE_LIFETIME_MINUTES} minutes. \
                 If you didn’t ask for it, you can ignore this email: your password stays the same."
            ),
        };
        self.send_content(recipient, &content).await
    }

    async fn send_content(&self, recipient: &str, content: &Content<'_>) -> bool {
        let result = self.deliver_content(recipient, content).await;
        result.inspect_err(|error| tracing::error!(%error, "mail was not sent")).is_ok()
    }

    async fn deliver_content(&self, recipient: &str, content: &Content<'_>) -> anyhow::Result<()> {
        let body = MultiPart::alternative_plain_html(TextBody { content }.render()?, HtmlBody { content }.render()?);
        let message = Message::builder()
            .message_id(Some(format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain())))
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient.parse()?))
            .subject(&content.subject)
            .multipart(body)?;
        let result = timeout(DELIVERY_TIMEOUT, self.transport.send(message)).await.context("SMTP timed out")?;
        match result {
            Ok(_) => Ok(()),
            // The text of an SMTP reply can quote the recipient, so only its code is reported.
            Err(error) => Err(error.status().map_or_else(|| error.into(), |code| anyhow!("SMTP replied {code}"))),
        }
    }
}
