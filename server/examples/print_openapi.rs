//! Prints the contents of `openapi.json`.

fn main() -> Result<(), serde_json::Error> {
    println!("{}", tallywood_server::build_openapi().to_pretty_json()?);
    Ok(())
}
