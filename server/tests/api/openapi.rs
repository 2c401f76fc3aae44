use tallywood_server::build_openapi;

#[test]
fn openapi_file_matches_the_routes() {
    let generated_json = build_openapi().to_pretty_json().unwrap();

    assert!(
        generated_json == include_str!("../../openapi.json").trim_end(),
        "server/openapi.json is stale: run `npm run generate:api`"
    );
}
