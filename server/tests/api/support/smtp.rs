use mail_parser::MessageParser;
use tokio::{
    io::{self, AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
    sync::{Mutex, mpsc},
};

use super::wait_for;

/// An SMTP server that records mail. It refuses recipients at `refused.example.com`.
pub struct SmtpSink {
    pub url: String,
    messages: Mutex<mpsc::UnboundedReceiver<String>>,
}

pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

impl SmtpSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, receiver) = mpsc::unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, sender.clone()));
            }
        });
        Self { url, messages: Mutex::new(receiver) }
    }

    pub async fn receive_mail(&self) -> Mail {
        let source = wait_for(self.messages.lock().await.recv()).await.unwrap();
        let message = MessageParser::default().parse(&source).unwrap();
        Mail {
            recipient: message.to().unwrap().first().unwrap().address().unwrap().to_owned(),
            subject: message.subject().unwrap().to_owned(),
            text: message.body_text(0).unwrap().into_owned(),
            html: message.body_html(0).unwrap().into_owned(),
        }
    }
}

impl Mail {
    pub fn get_code(&self) -> String {
        self.text.split_once("code in the app: ").unwrap().1[..8].to_owned()
    }
}

async fn serve_connection(mut stream: TcpStream, messages: mpsc::UnboundedSender<String>) -> io::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source += line.strip_prefix('.').unwrap_or(&line);
                source += "\r\n";
            }
            messages.send(source).map_err(io::Error::other)?;
        }
        let is_refused = command.contains("@refused.example.com");
        let reply = if is_refused { format!("550 refused {command}\r\n") } else { "250 ok\r\n".to_owned() };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
