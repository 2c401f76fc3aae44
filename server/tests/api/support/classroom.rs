use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiResponse, TestServer, TestSocket, TestTeacher};

/// The ids of the class "4B": Ana and Ben, the behaviour Kindness (2) and the reward Sticker (3).
pub struct TestClassroom {
    pub id: Uuid,
    pub ana_id: Uuid,
    pub ben_id: Uuid,
    pub behaviour_id: Uuid,
    pub reward_id: Uuid,
}

/// A server with one teacher, who owns one class.
pub struct ClassroomFixture {
    pub server: TestServer,
    pub owner: TestTeacher,
    pub classroom: TestClassroom,
}

impl TestClassroom {
    pub async fn create(owner: &TestTeacher) -> Self {
        let [id, ana_id, ben_id, behaviour_id, reward_id] = [(); 5].map(|()| Uuid::new_v4());
        let classroom = Self { id, ana_id, ben_id, behaviour_id, reward_id };
        let operations = [
            classroom.build_operation("create_classroom", json!({ "name": "4B" })),
            classroom.build_student_creation(ana_id, "Ana"),
            classroom.build_student_creation(ben_id, "Ben"),
            classroom.build_behaviour_creation(behaviour_id),
            classroom.build_reward_creation(reward_id),
        ];
        owner.apply_operations(&operations).await;
        classroom
    }

    pub async fn get_snapshot(&self, teacher: &TestTeacher) -> Value {
        let classrooms = teacher.sync().await["classrooms"].take();
        classrooms.as_array().unwrap().iter().find(|snapshot| snapshot["id"] == json!(self.id)).unwrap().clone()
    }

    pub async fn get_display_path(&self, teacher: &TestTeacher) -> String {
        format!("/display/{}", self.get_snapshot(teacher).await["displayToken"].as_str().unwrap())
    }

    /// Returns once the socket has received the initial state.
    pub async fn connect_display(&self, teacher: &TestTeacher) -> TestSocket {
        let path = self.get_display_path(teacher).await;
        let mut socket = TestSocket::connect(&teacher.client, &format!("{path}/events")).await;
        assert_eq!(socket.receive_json().await, teacher.client.get(&path).await.get_json());
        socket
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("/classrooms/{}/{suffix}", self.id)
    }

    pub async fn invite_teacher(&self, owner: &TestTeacher, email: &str) -> ApiResponse {
        owner.client.post("/invitations", json!({ "classId": self.id, "email": email })).await
    }

    pub async fn add_coteacher(&self, owner: &TestTeacher, coteacher: &TestTeacher) {
        let invitation = self.invite_teacher(owner, &coteacher.email).await.get_json();
        coteacher.accept_invitation(&invitation["code"]).await.get_json();
    }

    pub async fn remove_member(&self, caller: &TestTeacher, member: &TestTeacher) -> ApiResponse {
        caller.client.delete(&self.build_path(&format!("members/{}", member.id))).await
    }

    /// Returns each student's `earnedPoints`, in creation order.
    pub async fn get_earned_points(&self, teacher: &TestTeacher) -> Vec<i64> {
        let students = self.get_snapshot(teacher).await["students"].take();
        students.as_array().unwrap().iter().map(|student| student["earnedPoints"].as_i64().unwrap()).collect()
    }
}

impl ClassroomFixture {
    pub async fn create() -> Self {
        Self::create_on(TestServer::start().await).await
    }

    pub async fn create_on(server: TestServer) -> Self {
        let owner = server.create_teacher().await;
        let classroom = TestClassroom::create(&owner).await;
        Self { server, owner, classroom }
    }

    pub async fn create_coteacher(&self) -> TestTeacher {
        let coteacher = self.server.create_teacher().await;
        self.classroom.add_coteacher(&self.owner, &coteacher).await;
        coteacher
    }

    pub async fn get_snapshot(&self) -> Value {
        self.classroom.get_snapshot(&self.owner).await
    }

    pub async fn get_earned_points(&self) -> Vec<i64> {
        self.classroom.get_earned_points(&self.owner).await
    }

    /// Requests a path below `/classrooms/{id}/` as the owner.
    pub async fn get_resource(&self, suffix: &str) -> ApiResponse {
        self.owner.client.get(&self.classroom.build_path(suffix)).await
    }
}
