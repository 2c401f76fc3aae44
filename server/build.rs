fn main() {
    // `sqlx::migrate!` embeds the directory, and cargo does not see files added to it.
    println!("cargo:rerun-if-changed=migrations");
}
